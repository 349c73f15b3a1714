interface Catalog {
  [key: string]: string | Catalog;
}

/** Returns the texts of a translation catalog with their dotted keys. */
export function flattenCatalog(catalog: Catalog, prefix = ''): [key: string, text: string][] {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );
}
