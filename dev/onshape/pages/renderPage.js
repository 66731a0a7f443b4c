const STYLES = `
  :root { color-scheme: light dark; font: 15px/1.45 system-ui, sans-serif; }
  body { margin: 0 auto; padding: 24px 16px; max-width: 1080px;
    background: light-dark(#f4f3f8, #0b0d12); color: light-dark(#1a1a2e, #f5f7fa); }
  h1, h2 { margin: 0 0 4px; line-height: 1.2; }
  h3, .eyebrow { margin: 16px 0 4px; font-size: 11px; font-weight: 700;
    letter-spacing: .08em; text-transform: uppercase; }
  h3, small, .eyebrow, .hint { color: light-dark(#626578, #aab2c5); }
  .card { display: flex; flex-wrap: wrap; gap: 20px; margin-top: 16px; padding: 16px;
    border-radius: 16px; background: light-dark(#fff, #151822); }
  .card > div { flex: 1 1 280px; min-width: 0; }
  .card img { flex: 0 1 300px; min-width: 0; align-self: start; border-radius: 12px;
    background: linear-gradient(135deg, #0f2557, #1f56b5); }
  .panel { flex: 0 1 300px; }
  .panel summary { padding: 11px 0; font-weight: 600; cursor: pointer; }
  .panel iframe { width: 100%; height: 560px; border: 0; border-radius: 12px; }
  .choices { display: grid; gap: 12px; margin-top: 24px; }
  .parameter { display: flex; gap: 8px; margin-top: 8px; }
  .parameter label { display: flex; flex: 1; gap: 8px; align-items: center; justify-content: space-between; }
  input, button { box-sizing: border-box; min-height: 44px; padding: 0 14px;
    border: 0; border-radius: 12px; font: inherit; }
  input { width: 96px; }
  button { background: #ff8a3d; color: #1a0f05; font-weight: 600; cursor: pointer; }
  button:active { opacity: .7; }
  input, button.secondary { background: light-dark(#eceaf3, #232836); color: inherit; }
  .comment { margin: 8px 0; white-space: pre-wrap; overflow-wrap: anywhere; }
`;

export function escapeHtml(text) {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

export function renderPage(title, bodyHtml) {
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <link rel="icon" href="data:,">
      <title>${title}</title>
      <style>${STYLES}</style>
      <p class="eyebrow">Stand-in CAD server</p>
      <h1>${title}</h1>
      ${bodyHtml}
    </html>`;
}
