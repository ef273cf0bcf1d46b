:root {
  color-scheme: light dark;
  --background: #f3f3f6;
  --surface: #ffffff;
  --text: #171c30;
  --text-secondary: #555e74;
  --primary: #213ea7;
  --on-primary: #ffffff;
  --danger: #a22532;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1116;
    --surface: #161b22;
    --text: #f2f4f8;
    --text-secondary: #a9b1bd;
    --primary: #6d8af3;
    --on-primary: #0e1116;
    --danger: #ff9aa2;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
}

header {
  padding: 56px 16px 88px;
  background: linear-gradient(135deg, #213ea7, #2f58ee);
  color: #ffffff;
  font-size: 2rem;
  font-weight: 700;
  letter-spacing: -0.02em;
  text-align: center;
}

main {
  width: min(100% - 32px, 420px);
  margin: -48px auto 32px;
  padding: 24px;
  border-radius: 20px;
  background: var(--surface);
}

h1 {
  font-size: 1.375rem;
  line-height: 1.25;
}

p,
small {
  display: block;
  margin: 8px 0 20px;
  color: var(--text-secondary);
}

label,
a,
.button {
  font-weight: 600;
}

input,
a,
button {
  width: 100%;
  padding: 13px 16px;
  border-radius: 14px;
  font-family: inherit;
  font-size: inherit;
  line-height: inherit;
}

input {
  margin-top: 6px;
  border: 1px solid #7c869c;
  background: none;
  color: inherit;
}

[aria-invalid='true'],
[aria-invalid='true'] + small {
  border-color: var(--danger);
  color: var(--danger);
}

a {
  display: block;
  margin-top: 8px;
  color: var(--primary);
  text-align: center;
  text-decoration: none;
}

.button {
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
