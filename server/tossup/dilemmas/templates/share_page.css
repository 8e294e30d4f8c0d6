:root {
  color-scheme: light dark;
  --brand: #0a5c55;
  --primary: #0a6b62;
  --on-primary: #ffffff;
  --primary-container: #d7f2eb;
  --surface: #ffffff;
  --surface-variant: #edf2f1;
  --text: #14211f;
  --text-secondary: #566663;
}
@media (prefers-color-scheme: dark) {
  :root {
    --brand: #0e4f49;
    --primary: #6fdcc8;
    --on-primary: #06211e;
    --primary-container: #173b36;
    --surface: #182120;
    --surface-variant: #232e2c;
    --text: #e9f1ef;
    --text-secondary: #9baeaa;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-height: 100svh;
  padding: 32px 16px;
  background: var(--brand);
  color: #ffffff;
  font: 1rem/1.4 system-ui, sans-serif;
  overflow-wrap: anywhere;
}
header,
footer,
.hint {
  text-align: center;
}
header svg {
  height: 64px;
}
footer {
  font-size: 0.8125rem;
}
main {
  display: grid;
  gap: 16px;
  width: 100%;
  max-width: 420px;
  padding: 24px 20px 20px;
  border-radius: 20px;
  background: var(--surface);
  color: var(--text-secondary);
}
h1 {
  color: var(--text);
  font-size: 1.375rem;
  font-weight: 600;
  line-height: 1.25;
  white-space: pre-line;
}
ul {
  display: grid;
  gap: 8px;
  list-style: none;
}
a {
  display: block;
  padding: 13px 20px;
  border-radius: 24px;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
a:active {
  opacity: 0.7;
}
.status {
  justify-self: start;
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--surface-variant);
  font-size: 0.8125rem;
  font-weight: 600;
}
.option {
  background: var(--primary-container);
  color: var(--primary);
}
.hint {
  font-size: 0.875rem;
}
.button {
  background: var(--primary);
  color: var(--on-primary);
}
