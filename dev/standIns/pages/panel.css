* {
  box-sizing: border-box;
}
body {
  margin: 0;
  padding: 20px;
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
  color: #1a1530;
}
h1 {
  margin: 0 0 12px;
  font-size: 20px;
}
label {
  display: grid;
  gap: 4px;
  margin-bottom: 10px;
  font-size: 13px;
  font-weight: 600;
  color: #57516e;
}
input,
select,
textarea {
  width: 100%;
  padding: 10px 12px;
  border: 1px solid #8c86a1;
  border-radius: 12px;
  font: inherit;
  background: white;
}
button {
  padding: 10px 18px;
  border: 0;
  border-radius: 999px;
  font: inherit;
  font-weight: 600;
  color: white;
  background: #6839cf;
  cursor: pointer;
}
button:disabled {
  color: #57516e;
  background: #eceaf4;
}
article {
  margin-bottom: 10px;
  padding: 12px 14px;
  border-radius: 16px;
  background: #f5f4fa;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
small {
  display: block;
  color: #57516e;
}
