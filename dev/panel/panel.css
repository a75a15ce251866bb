:root {
  color-scheme: light dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
body {
  display: flex;
  flex-wrap: wrap;
  gap: 24px;
  align-items: flex-start;
  justify-content: center;
  margin: 0;
  padding: 16px;
  background: light-dark(#e5e9f2, #030712);
  color: light-dark(#111827, #f9fafb);
}
.phone {
  width: 390px;
  height: min(844px, calc(100vh - 56px));
  min-height: 560px;
  overflow: hidden;
  border: 10px solid light-dark(#111827, #374151);
  border-radius: 44px;
  background: light-dark(#f9fafb, #111827);
}
iframe {
  width: 100%;
  height: calc(100% - 12px);
  margin-top: 12px;
  border: 0;
}
aside {
  display: grid;
  gap: 12px;
  width: 380px;
}
section {
  padding: 16px;
  border-radius: 16px;
  background: light-dark(#fff, #1f2937);
}
h1,
h2 {
  margin: 0;
}
h2 {
  margin-bottom: 4px;
  font-size: 16px;
}
p {
  margin: 0 0 8px;
  color: light-dark(#5b6472, #b4bcc8);
}
button {
  padding: 10px 14px;
  border: 0;
  border-radius: 12px;
  background: #2563eb;
  color: #fff;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
label {
  display: block;
  margin-bottom: 8px;
}
select {
  padding: 9px;
  border-radius: 12px;
  font: inherit;
}
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
li {
  padding: 8px 0;
  border-top: 1px solid light-dark(#e5e7eb, #374151);
  white-space: pre-line;
}
li::first-line {
  font-weight: 600;
}
