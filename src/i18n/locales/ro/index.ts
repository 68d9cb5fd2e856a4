export { default as app } from './app.json';
export { default as dates } from './dates.generated.json';
export { default as templates } from './templates.json';
