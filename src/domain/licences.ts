export interface LicensedPackage {
  name: string;
  /** An SPDX expression. */
  licence: string;
  textIndex: number;
}

/** The output of scripts/generateLicences.ts. Packages with the same licence text share one entry of `texts`. */
export interface LicenceCatalog {
  packages: LicensedPackage[];
  texts: string[];
}
