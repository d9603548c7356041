export const DOCUMENT_STYLES = `
* { box-sizing: border-box; }
html { background: #FFFFFF; -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { margin: 0; color: #111A22; font: 14px/1.4 -apple-system, "Helvetica Neue", Roboto, Arial, sans-serif; overflow-wrap: anywhere; word-break: break-word; }
@media screen { body { padding: 32px; } }
h1, h2, p { margin: 0; }
h2 { margin-bottom: 3px; color: #586672; font-size: 11px; letter-spacing: .08em; text-transform: uppercase; page-break-after: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
td, th { padding: 0; text-align: left; vertical-align: top; }
section { margin-top: 18px; }
.multiline { white-space: pre-line; }
.muted { color: #3F4C58; }
.amount { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.unbroken { page-break-inside: avoid; }

.letterhead { display: flex; align-items: flex-start; gap: 16px; padding-bottom: 14px; border-bottom: 3px solid #0A4A78; }
.logo { flex: none; max-width: 190px; max-height: 80px; }
.business { flex: 1; }
.business-name { color: #0A4A78; font-size: 21px; font-weight: 700; line-height: 1.2; }
.heading { flex: none; text-align: right; }
.heading h1 { color: #0A4A78; font-size: 30px; letter-spacing: .04em; line-height: 1.1; text-transform: uppercase; }
.mark { display: inline-block; margin-top: 8px; padding: 1px 14px; border: 3px solid; border-radius: 6px; font-size: 22px; font-weight: 800; }
.mark.paid { color: #0F5C36; }
.mark.void { color: #A3161B; }
.parties td { padding-right: 16px; }

.lines th { padding: 7px 10px; background: #0A4A78; color: #FFFFFF; font-size: 12px; }
.lines td { padding: 8px 10px; border-bottom: 1px solid #D9E0E6; }
.summary { width: 380px; margin: 10px 0 0 auto; padding: 0 10px; }
.pair { display: flex; justify-content: space-between; padding: 3px 0; }
.pair .amount { flex: none; padding-left: 10px; }
.total { margin-top: 4px; padding-top: 6px; border-top: 2px solid #0A4A78; color: #0A4A78; font-size: 18px; font-weight: 700; }
.savings { color: #0F5C36; font-size: 12px; font-weight: 700; text-align: right; }

.options th, .options td { padding: 9px 12px; border: 1px solid #C3CDD6; }
.options th { background: #E1EEF8; color: #0A4A78; font-size: 17px; }
.options th.chosen { background: #0A4A78; color: #FFFFFF; }
.options th small { font-size: 10px; text-transform: uppercase; }
.options th .amount, .option-line .amount { float: right; padding-left: 10px; }
.option-line { padding: 3px 0; }
.options td { font-size: 13px; }
.options td .benefit { margin-bottom: 6px; color: #3F4C58; font-style: italic; }
.options .option-totals td { background: #F1F4F7; vertical-align: bottom; }

.signature { display: block; max-width: 280px; max-height: 64px; }
.signature-line { width: 320px; padding-top: 3px; border-top: 1px solid #111A22; }
.terms { font-size: 12px; }
footer { break-before: avoid; margin-top: 24px; padding-top: 10px; border-top: 1px solid #D9E0E6; color: #3F4C58; font-size: 12px; text-align: center; }
`;
