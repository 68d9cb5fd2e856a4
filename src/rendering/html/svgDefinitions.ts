/** The gradients, images and clip paths of a document. Each is written once, and every page refers to it by id. */
export interface SvgDefinitions {
  /** Returns the id for `key`, and calls `buildDefinition` the first time that `key` is seen. */
  getOrAddId(key: string, buildDefinition: (id: string) => string): string;
  getMarkup(): string;
}

export function createSvgDefinitions(): SvgDefinitions {
  const idsByKey = new Map<string, string>();
  let markup = '';
  return {
    getOrAddId(key: string, buildDefinition: (id: string) => string): string {
      const existingId = idsByKey.get(key);
      if (existingId) return existingId;
      const id = `definition${idsByKey.size}`;
      idsByKey.set(key, id);
      markup += buildDefinition(id);
      return id;
    },
    getMarkup: (): string => `<defs>${markup}</defs>`,
  };
}
