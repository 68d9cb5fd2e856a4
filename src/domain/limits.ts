export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_ROSTER_MEGABYTES = 50;
export const MAX_TEMPLATE_FILE_MEGABYTES = 25;
export const MAX_IMAGE_MEGAPIXELS = 64;

// In pixels. At 300 dpi, a form fills an A4 page and an asset spans 10 cm.
export const MAX_FORM_EDGE_LENGTH = 3508;
export const MAX_ASSET_EDGE_LENGTH = 1200;

/** In code points. */
export const MAX_NAME_LENGTH = 80;

// Inputs and stored formats share these limits, in UTF-16 code units.
export const MAX_LINE_LENGTH = 200;
export const MAX_BODY_LENGTH = 2000;
export const MAX_TEMPLATE_NAME_LENGTH = 80;

export const MIN_FONT_SIZE = 6;
export const MAX_FONT_SIZE = 120;

export const MAX_MASK_COUNT = 50;
