export { BUILT_IN_TEMPLATES, findBuiltInTemplate } from './builtInTemplates';
export { getSampleValues, getTemplateSampleValues } from './sampleValues';
export { CATEGORY_IDS, type BuiltInTemplate, type CategoryId } from './template';
export { createTemplateDesign, getTemplateText, getTemplateWording } from './templateDesign';
