// Makes the import of an asset evaluate to its file path, where Metro gives a module id.
module.exports = {
  process: (source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
