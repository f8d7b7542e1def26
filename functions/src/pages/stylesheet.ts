import { DARK_COLORS, LIGHT_COLORS, type Palette } from '@/constants/colors';

function declareColors(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

export const STYLESHEET = `
:root { color-scheme: light dark; ${declareColors(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(DARK_COLORS)} } }
* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--textPrimary); overflow-wrap: anywhere;
  font: 1rem/1.4 Inter, system-ui, -apple-system, Roboto, sans-serif; }
a { color: var(--accent); font-weight: 600; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

header { padding: 28px 20px 76px; border-radius: 0 0 26px 26px; text-align: center;
  background: linear-gradient(120deg, var(--headerStart), var(--headerEnd));
  color: var(--onPrimary); font-size: 1.125rem; font-weight: 700; }
.monogram { display: grid; place-items: center; width: 56px; height: 56px; margin: 0 auto 10px;
  border-radius: 18px; background: var(--selected); color: var(--onSelected); font-size: 26px; }
main { display: grid; gap: 16px; grid-template-columns: minmax(0, 1fr); width: min(100% - 32px, 480px);
  margin: -54px auto 0; padding: 24px 18px; border: 1px solid var(--border); border-radius: 22px;
  background: var(--surface); }
hgroup { display: grid; gap: 6px; text-align: center; }
h1 { font-size: 1.5rem; line-height: 1.25; letter-spacing: -0.02em; }
p { color: var(--textSecondary); }
footer, .hint { color: var(--textSecondary); font-size: 0.8125rem; text-align: center; }
footer { padding: 20px 16px 32px; }
img, video, audio { display: block; width: 100%; border-radius: 16px; }
video { max-height: 70vh; background: var(--mediaBackground); }

form { display: grid; gap: 14px; grid-template-columns: minmax(0, 1fr); }
.field { display: grid; gap: 6px; }
.field label { color: var(--textSecondary); font-size: 0.875rem; font-weight: 600; }
.field input, .field textarea { width: 100%; min-height: 50px; padding: 13px 14px; font: inherit;
  border: 1px solid var(--borderStrong); border-radius: 16px; background: none; color: inherit; }
.field textarea { resize: vertical; }
.field [aria-invalid='true'] { border-color: var(--danger); box-shadow: 0 0 0 1px var(--danger); }
::placeholder { color: var(--textSecondary); }
.error { color: var(--danger); font-size: 0.875rem; font-weight: 500; }
.error:empty { display: none; }
.alert { padding: 12px 14px; border-radius: 16px; background: var(--dangerSubtle);
  color: var(--danger); font-size: 0.875rem; font-weight: 600; }
.button { display: grid; place-items: center; min-height: 54px; padding: 8px 18px; border: 0;
  border-radius: 999px; background: linear-gradient(90deg, var(--gradientStart), var(--gradientEnd));
  color: var(--onPrimary); font: inherit; font-weight: 600; text-decoration: none; cursor: pointer; }
.button:active { transform: scale(0.97); }

.symbol { width: 72px; height: 72px; margin: 4px auto 0; padding: 18px; border-radius: 50%; fill: none;
  stroke: currentColor; stroke-width: 2.5; stroke-linecap: round; stroke-linejoin: round; }
.symbol.success { background: var(--successSubtle); color: var(--success); }
.symbol.warning { background: var(--warningSubtle); color: var(--warning); }

.rating { display: grid; gap: 4px; width: min(100%, 290px); margin: 0 auto 4px; text-align: center; }
.stars, .scale { display: flex; justify-content: space-between; }
.scale { padding: 0 10px; }
.stars label { position: relative; flex: 1; padding: 4px; border-radius: 13px; }
.stars input { position: absolute; inset: 0; width: 100%; height: 100%; opacity: 0; cursor: pointer; }
.stars svg { display: block; fill: none; stroke: var(--borderStrong); stroke-linejoin: round; }
.stars :focus-visible + svg { outline: 2px solid var(--accent); border-radius: 13px; }
.stars :checked + svg { fill: var(--warningSolid); stroke: var(--warningSolid); }
.stars label:has(~ label :checked) svg { fill: var(--warningSolid); stroke: var(--warningSolid); }
`;
