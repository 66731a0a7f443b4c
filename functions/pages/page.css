/* The colours repeat those of src/theme/tokens.js, which is not deployed. */
:root {
  color-scheme: light dark;
  --background: #f4f3f8;
  --card: #fff;
  --divider: #e2e0ec;
  --label: #1a1a2e;
  --secondary-label: #626578;
  --positive: #17794d;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0d12;
    --card: #151822;
    --divider: #2a2f3d;
    --label: #f5f7fa;
    --secondary-label: #aab2c5;
    --positive: #3ecf8e;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  justify-content: center;
  padding: 20px 16px;
  background: var(--background);
  color: var(--label);
  font:
    0.9375rem/1.4 system-ui,
    sans-serif;
}

main {
  width: 100%;
  max-width: 360px;
}

h1,
.brand,
.session-code {
  font-family: Oswald, sans-serif;
  font-weight: 500;
}

h1 {
  margin: 16px 0 4px;
  font-size: 1.375rem;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.125rem;
}

.brand img {
  width: 32px;
  height: 32px;
  border: 1px solid #2a2f3d;
  border-radius: 24%;
  background: #0b0d12;
}

.message,
.note {
  color: var(--secondary-label);
}

.note {
  margin-top: 16px;
  font-size: 0.8125rem;
}

.handover {
  align-items: center;
  min-height: 92svh;
  text-align: center;
  text-wrap: balance;
}

.handover h1 {
  margin-top: 28px;
  font-size: 1.875rem;
}

.handover .brand {
  flex-direction: column;
}

.handover .brand img {
  width: 88px;
  height: 88px;
}

.qr-code {
  display: grid;
  margin-top: 16px;
  overflow: hidden;
  border: 1px solid var(--divider);
  border-radius: 16px;
  shape-rendering: crispEdges;
}

.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 12px;
  font-size: 0.75rem;
  font-weight: 500;
  list-style: none;
}

.tags li,
.session-code span,
.secondary {
  border: 1px solid var(--divider);
  background: var(--card);
  color: inherit;
}

.tags li {
  padding: 5px 10px;
  border-radius: 999px;
}

.live::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 6px;
  border-radius: 50%;
  background: var(--positive);
}

.session-code {
  display: flex;
  gap: 6px;
  margin-top: 24px;
  font-size: 1.875rem;
}

.session-code span {
  flex: 1;
  padding: 10px 0;
  border-radius: 12px;
}

.actions {
  display: grid;
  gap: 12px;
  margin-top: 24px;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 16px;
  border-radius: 14px;
  font-size: 1rem;
  font-weight: 600;
  text-decoration: none;
}

.button:active {
  opacity: 0.7;
}

.primary {
  background: #ff8a3d;
  color: #1a0f05;
}
