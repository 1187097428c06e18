.report-dialog {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: none;
  height: calc(100% - 16px);
  max-height: none;
  margin: 16px 0 0;
  padding: 0;
  border: 0;
  border-radius: 16px 16px 0 0;
  background: #fff;
  color: #0f1d33;
  font:
    13px/1.4 Inter-Regular,
    sans-serif;
}
.report-dialog::backdrop {
  background: #050b16a6;
}
.report-dialog header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 10px 4px 10px 16px;
}
.report-dialog h2 {
  margin: 0;
  font:
    18px Inter-SemiBold,
    sans-serif;
}
.report-dialog p,
.report-dialog dt {
  margin: 0;
  color: #55657d;
}
.report-dialog dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 6px 12px;
  margin: 0;
  padding: 10px 16px;
  border-block: 1px solid #dfe5ee;
}
.report-dialog dd {
  margin: 0;
  overflow-wrap: anywhere;
}
.report-dialog button {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  background: none;
  color: #1559d6;
  font:
    14px Inter-SemiBold,
    sans-serif;
  cursor: pointer;
}
.report-dialog nav {
  display: flex;
  border-bottom: 1px solid #dfe5ee;
}
.report-dialog nav button {
  flex: auto;
}
.report-dialog button[aria-pressed='true'] {
  box-shadow: inset 0 -3px #1559d6;
}
.report-dialog button[aria-pressed='false'] {
  color: #55657d;
}
.report-dialog pre {
  flex: 1;
  margin: 0;
  padding: 16px;
  overflow: auto;
  font: inherit;
  font-size: 15px;
  white-space: pre-wrap;
}
