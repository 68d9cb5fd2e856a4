/** An object is compared by identity. */
type DefinitionKey = string | object;

/** The gradients, images, backdrops and clip paths of a document. Each is written once and referenced by id. */
export interface SvgDefinitions {
  /** Returns the id for `key`, and calls `buildDefinition` the first time that `key` is seen. */
  getOrAddId(key: DefinitionKey, buildDefinition: (id: string) => string): string;
  getMarkup(): string;
}

export function createSvgDefinitions(): SvgDefinitions {
  const idsByKey = new Map<DefinitionKey, string>();
  const definitions: string[] = [];
  return {
    getOrAddId(key: DefinitionKey, buildDefinition: (id: string) => string): string {
      const existingId = idsByKey.get(key);
      if (existingId) return existingId;
      const id = `definition${idsByKey.size}`;
      idsByKey.set(key, id);
      definitions.push(buildDefinition(id));
      return id;
    },
    getMarkup: (): string => `<defs>${definitions.join('')}</defs>`,
  };
}
