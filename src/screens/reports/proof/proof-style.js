import { colors, tones } from "../../../components/theme.js";
import { buildHtml } from "./html.js";

export const PROOF_STYLE = buildHtml`<style>
  @page { size: A4; margin: 36pt; @bottom-right { content: counter(page) " of " counter(pages); font: 9px sans-serif; } }
  body { margin: 0; color: ${colors.text}; font: 11px/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
  header { padding: 18px 20px; border-radius: 10px; background: ${colors.primary}; color: ${colors.inverseText}; }
  h1 { margin: 2px 0 6px; font-size: 26px; line-height: 1.15; }
  h2 { margin: 18px 0 6px; color: ${colors.primary}; font-size: 14px; break-after: avoid; }
  p { margin: 6px 0; }
  section, tr { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 4px 6px; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: top; }
  th { background: ${colors.primaryTint}; white-space: nowrap; }
  img { height: 64px; max-width: 100%; margin: 4px 4px 0 0; border-radius: 4px; }
  .columns { display: flex; gap: 12px; }
  .columns > * { flex: 1 1 auto; }
  .stat { flex: 1; margin-top: 12px; padding: 8px 12px; border: 1px solid ${colors.border}; border-radius: 8px; }
  .stat b { display: block; font-size: 20px; }
  .totals th + th, .totals td + td { text-align: right; white-space: nowrap; }
  .visits { table-layout: fixed; }
  .plot { display: block; width: 100%; border-radius: 8px; background: ${colors.background}; }
  .muted { color: ${colors.secondaryText}; }
  .accuracy { white-space: nowrap; }
  .notes { white-space: pre-wrap; }
  .missed { color: ${colors.overdue}; }
  .flag { display: inline-block; margin: 2px 2px 0 0; padding: 1px 5px; border-radius: 4px; background: ${tones.amber.background}; color: ${tones.amber.text}; font-weight: bold; }
  .new-page { break-before: page; }
</style>`;
