// Mustache escapes every {{value}}, so users' text is always printed literally.
import { DOCUMENT_STYLES } from './documentStyles';

// Android's PDF writer runs scripts and fetches URLs unless a policy forbids them.
// The viewport width scales the on-screen preview to the proportions of the printed page.
export const PAGE_TEMPLATE = `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=784">
<title>{{title}} {{number}}</title>
<style>${DOCUMENT_STYLES}{{#needsCssPageMargins}}@page { size: letter; margin: 0.5in; }{{/needsCssPageMargins}}</style>
</head>
<body>
<header class="letterhead">
  {{#logoDataUri}}<img class="logo" alt="" src="{{logoDataUri}}">{{/logoDataUri}}
  <div class="business">
    <p class="business-name">{{businessName}}</p>
    {{#businessLines}}<p class="muted multiline">{{.}}</p>{{/businessLines}}
  </div>
  <div class="heading">
    <h1>{{title}}</h1>
    <p><b>{{number}}</b></p>
    <p class="muted">{{date}}</p>
    {{#mark}}<p class="mark {{status}}">{{text}}</p>{{/mark}}
  </div>
</header>
<section><table class="parties"><tr>
  {{#parties}}<td><h2>{{heading}}</h2>{{#textLines}}<p class="multiline">{{.}}</p>{{/textLines}}</td>{{/parties}}
</tr></table></section>
<section>{{> body}}</section>
{{#textSections}}<section><h2>{{heading}}</h2><p class="multiline {{className}}">{{text}}</p></section>{{/textSections}}
{{#acceptance}}
<section class="unbroken">
  <h2>{{heading}}</h2>
  {{#signatureDataUri}}<img class="signature" alt="" src="{{signatureDataUri}}"><div class="signature-line"></div>{{/signatureDataUri}}
  {{#textLines}}<p class="multiline">{{.}}</p>{{/textLines}}
</section>
{{/acceptance}}
{{#footer}}<footer class="multiline">{{footer}}</footer>{{/footer}}
</body>
</html>`;

const AMOUNT_ROW =
  '<div class="pair {{className}}"><span class="multiline">{{label}}</span><span class="amount">{{amount}}</span></div>';

export const QUOTE_BODY_TEMPLATE = `
<table class="options">
  <thead><tr>{{#tiers}}<th{{#chosenLabel}} class="chosen"{{/chosenLabel}}>{{name}} <small>{{chosenLabel}}</small><span class="amount">{{total}}</span></th>{{/tiers}}</tr></thead>
  <tr>{{#tiers}}<td>{{#benefitText}}<p class="benefit">{{benefitText}}</p>{{/benefitText}}{{#lineRows}}<p class="option-line multiline"><span class="amount">{{amount}}</span>{{label}}</p>{{/lineRows}}</td>{{/tiers}}</tr>
  <tr class="option-totals unbroken">{{#tiers}}<td>{{#totalRows}}${AMOUNT_ROW}{{/totalRows}}<p class="savings">{{savings}}</p></td>{{/tiers}}</tr>
</table>`;

export const INVOICE_BODY_TEMPLATE = `
<table class="lines">
  <colgroup><col><col style="width: 84px"><col style="width: 120px"><col style="width: 120px"></colgroup>
  <thead><tr><th>{{columns.description}}</th><th class="amount">{{columns.qty}}</th><th class="amount">{{columns.price}}</th><th class="amount">{{columns.amount}}</th></tr></thead>
  {{#lines}}<tr{{#isShort}} class="unbroken"{{/isShort}}><td class="multiline">{{description}}</td><td class="amount">{{qty}}</td><td class="amount">{{price}}</td><td class="amount">{{amount}}</td></tr>{{/lines}}
</table>
<div class="summary unbroken">{{#totalRows}}${AMOUNT_ROW}{{/totalRows}}<p class="savings">{{savings}}</p></div>`;

export const SIGNATURE_TEMPLATE = `<!DOCTYPE html>
<html lang="en">
<head><meta name="viewport" content="width=device-width, initial-scale=1"></head>
<body style="margin: 0; overflow: hidden; background: #FFFFFF">
<img alt="" src="{{signatureDataUri}}" style="display: block; width: 100vw; height: 100vh; object-fit: contain">
</body>
</html>`;
