import escapeHtml from 'escape-html';

/** A message from the club. Every part is plain text, and stays so in the HTML. */
export interface Letter {
  clubName: string;
  subject: string;
  body: string;
  action?: { label: string; url: string };
  smallPrint?: string | undefined;
  unsubscribeUrl?: string | undefined;
}

export function letterText({ clubName, subject, body, action, smallPrint, unsubscribeUrl }: Letter): string {
  return [
    subject,
    body,
    action && `${action.label}: ${action.url}`,
    smallPrint ?? clubName,
    unsubscribeUrl && `Unsubscribe: ${unsubscribeUrl}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

export const BUTTON_STYLE =
  'display:inline-block;background:#0F5C40;color:#fff;padding:14px 24px;border:0;border-radius:8px;font:inherit;font-weight:600;text-decoration:none';

/** The club's stationery around `content`, which is HTML. Styles are inline because mail programs drop the rest. */
export function stationery(clubName: string, heading: string, content: string): string {
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(heading)}</title></head>
<body style="margin:0;padding:24px 12px;background:#F6F5F1;color:#15201B;font:16px/1.5 -apple-system,'Segoe UI',Roboto,sans-serif">
<main style="display:block;max-width:520px;margin:0 auto;background:#fff;border-radius:16px;overflow:hidden">
<div style="background:#0F5C40;color:#D7F25C;padding:20px 28px;font-weight:700">${escapeHtml(clubName)}</div>
<div style="padding:28px"><h1 style="margin:0 0 12px;font-size:22px;line-height:1.3">${escapeHtml(heading)}</h1>
${content}
</div></main></body></html>`;
}

export function letterHtml({ clubName, subject, body, action, smallPrint, unsubscribeUrl }: Letter): string {
  const parts = [
    `<p style="margin:0 0 24px">${escapeHtml(body).replaceAll('\n', '<br>')}</p>`,
    action && `<a href="${escapeHtml(action.url)}" style="${BUTTON_STYLE}">${escapeHtml(action.label)}</a>`,
    smallPrint && `<p style="margin:24px 0 0;font-size:13px;color:#56635C">${escapeHtml(smallPrint)}</p>`,
    unsubscribeUrl &&
      `<p style="margin:24px 0 0;font-size:13px"><a href="${escapeHtml(unsubscribeUrl)}" style="color:#56635C">Unsubscribe</a></p>`,
  ];
  return stationery(clubName, subject, parts.filter(Boolean).join('\n'));
}
