export { default as app } from '../en/app.json';
export { default as dates } from './dates.generated.json';
export { default as templates } from '../en/templates.json';
