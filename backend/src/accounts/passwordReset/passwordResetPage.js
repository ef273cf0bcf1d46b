import { readFileSync } from 'node:fs';
import { MIN_PASSWORD_LENGTH } from '@kerbline/domain';
import { TEXTS_BY_LANGUAGE } from './passwordResetTexts.js';

const APP_URL = 'kerbline://';
const STYLESHEET = readFileSync(new URL('passwordResetPage.css', import.meta.url), 'utf8');

function renderPage(language, { title, message }, content) {
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <link rel="icon" href="data:,">
    <title>${title} · Kerbline</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header>Kerbline</header>
    <main>
      <h1>${title}</h1>
      <p>${message}</p>
      ${content}
    </main>
  </body>
</html>`;
}

/** The page has no script, so it also works in the restricted browsers of mail apps. */
export function renderFormPage(language, { token, hasError = false }) {
  const { form } = TEXTS_BY_LANGUAGE[language];
  const encodedToken = encodeURIComponent(token);
  const content = `<form method="post" action="reset-password">
        <input type="hidden" name="token" value="${encodedToken}">
        <label for="password">${form.label}</label>
        <input id="password" name="password" type="password" autocomplete="new-password" required autofocus
          minlength="${MIN_PASSWORD_LENGTH}" aria-describedby="hint" aria-invalid="${hasError}">
        <small id="hint">${hasError ? form.error : form.hint}</small>
        <button class="button">${form.submit}</button>
      </form>
      <a href="${APP_URL}reset-password?token=${encodedToken}">${form.continueInApp}</a>`;
  return renderPage(language, form, content);
}

/** `outcome` is `saved` or `expired`. */
export function renderOutcomePage(language, outcome) {
  const texts = TEXTS_BY_LANGUAGE[language];
  return renderPage(language, texts[outcome], `<a class="button" href="${APP_URL}">${texts.openApp}</a>`);
}
