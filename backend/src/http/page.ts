import type { Language } from '@rehab-sport/contract';
import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

// Sizes follow the phone's text size: Safari gives it through its system font, Chrome on seeing `text-scale`.
const STYLE = `
*{box-sizing:border-box}
@supports (-webkit-touch-callout:none){html{font:-apple-system-body}}
body{margin:0;min-height:100vh;padding:min(20px,3vw);font:1.125rem/1.45 system-ui,sans-serif;color:#14245A;background:linear-gradient(150deg,#27C2BF 35%,#F9A03A)}
main{max-width:30rem;margin:6vh auto;padding:min(24px,5vw);hyphens:auto;border-radius:18px;background:#fff;overflow-wrap:anywhere}
h1{margin-top:0;font-size:1.375rem;line-height:1.2}
h2{font-size:1.1rem}
article{border-top:2px solid #E8ECF0}
pre{font:inherit;white-space:pre-wrap;hyphens:none}
label{display:block;margin:16px 0 6px;font-weight:600}
input,.button{display:block;width:100%;min-height:56px;padding:14px;border-radius:14px;font:inherit;color:inherit}
input{border:2px solid #4D587A}
.button{margin:20px 0;border:0;font-weight:800;text-align:center;text-decoration:none;cursor:pointer;background:linear-gradient(90deg,#FF8A1F,#FFB347)}
[role=alert]{color:#B8232F;font-weight:600}`;

/** `content` is HTML: the caller escapes whatever in it is not our own text. */
export function sendPage(reply: FastifyReply, language: Language, title: string, content: string) {
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(
      `<!doctype html><html lang="${language}"><meta charset="utf-8">` +
        '<meta name="viewport" content="width=device-width, initial-scale=1"><meta name="text-scale" content="scale">' +
        `<title>${escapeHtml(title)}</title><style>${STYLE}</style>` +
        `<main><h1>${escapeHtml(title)}</h1>${content}</main></html>`,
    );
}
