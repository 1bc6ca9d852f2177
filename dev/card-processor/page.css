:root {
  color-scheme: light dark;
  --background: #f0f6f3;
  --surface: #ffffff;
  --border: #d5ded9;
  --text: #14181c;
  --muted: #56606b;
  --accent: #04704f;
  --on-accent: #ffffff;
  --danger: #b91c1c;
  --warning: #9a4a06;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #050510;
    --surface: #101126;
    --border: #262948;
    --text: #f0f4ff;
    --muted: #9aa3b8;
    --accent: #00e88a;
    --on-accent: #04140c;
    --danger: #ff6b7a;
    --warning: #ffb300;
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
    16px/1.4 system-ui,
    sans-serif;
}
main {
  max-width: 440px;
  margin: 0 auto;
  padding: 24px 16px;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-size: 18px;
}
h1 {
  margin: 24px 0 4px;
  font-size: 28px;
}
h2 {
  margin: 24px 4px 8px;
  color: var(--muted);
  font-size: 12px;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}
p,
dt {
  color: var(--muted);
}
dl {
  display: grid;
  grid-column: span 2;
  grid-template-columns: auto 1fr;
  gap: 12px;
  margin-bottom: 8px;
}
dd {
  font-weight: 600;
  text-align: right;
}
label {
  display: block;
  margin-bottom: 4px;
  font-size: 14px;
  font-weight: 600;
}
input {
  width: 100%;
  height: 48px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
}
input[aria-invalid="true"] {
  border-color: var(--danger);
}
button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}
.badge {
  padding: 2px 12px;
  border: 1px solid;
  border-radius: 999px;
  color: var(--warning);
  font-size: 12px;
  font-weight: 600;
}
.panel,
.test-cards {
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.panel {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  margin-top: 20px;
  padding: 16px;
}
.number,
.primary,
.secondary {
  grid-column: span 2;
}
.error {
  margin-top: 4px;
  color: var(--danger);
  font-size: 14px;
}
.primary,
.secondary {
  height: 52px;
  border-radius: 999px;
  font-weight: 700;
}
.primary {
  background: var(--accent);
  color: var(--on-accent);
}
.secondary {
  border: 1px solid var(--border);
}
.test-cards button {
  display: grid;
  width: 100%;
  padding: 12px 16px;
  text-align: left;
}
.test-cards button + button {
  border-top: 1px solid var(--border);
}
.test-cards span {
  color: var(--muted);
  font-size: 14px;
}
