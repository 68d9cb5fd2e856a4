import { readFileSync } from 'node:fs';
import path from 'node:path';
import { openTemplateFile } from '../../src/services/templateFile/openTemplateFile';
import { redactDesign } from '../../src/services/templateFile/redactDesign';
import { buildSharedDesign, writeTemplateFile } from '../../src/services/templateFile/shareTemplate';

export function readTemplateFixture(name) {
  return readFileSync(path.join(__dirname, `../fixtures/templates/${name}.cftemplate`), 'utf8');
}

/** Returns the text of the file that Share template writes for `source`. */
export async function exportTemplateText(context, source, reviewedMasks = null) {
  const { name, design } = redactDesign(context.database, source);
  const { uri } = await writeTemplateFile(context, {
    name,
    design: await buildSharedDesign(context, design, reviewedMasks),
  });
  return Buffer.from(await context.fileStore.readBytes(uri)).toString();
}

export function openTemplateContent(context, content) {
  return openTemplateFile(context, {
    uri: context.fileStore.addExternalFile(new Uint8Array(Buffer.from(content))),
  });
}
