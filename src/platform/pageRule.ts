/** Returns `html` with a `@page` rule of `margin` points on every side. */
export function addPageRule(html: string, margin: number): string {
  const style = `<style>@page { margin: ${margin}pt; }</style>`;
  return html.includes('</head>') ? html.replace('</head>', `${style}</head>`) : html + style;
}
