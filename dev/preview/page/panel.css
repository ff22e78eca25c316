.panel {
  display: grid;
  grid-template: auto minmax(0, 1fr) minmax(0, 1fr) / minmax(0, 1fr);
  gap: 20px;
  box-sizing: border-box;
  width: min(680px, 100vw - 486px);
  height: min(844px, 100dvh - 40px);
  color: #2a2d34;
  font:
    14px/1.45 Manrope-Medium,
    sans-serif;

  header {
    grid-column: 1 / -1;
  }
  h1,
  h2,
  p {
    margin: 0;
  }
  h1,
  h2,
  strong,
  summary,
  .eyebrow,
  .copy,
  .code {
    font-family: Manrope-ExtraBold, sans-serif;
    font-weight: normal;
  }
  h1 {
    margin-bottom: 4px;
    color: #15171d;
    font-size: 28px;
  }
  h2 {
    font-size: 15px;
  }
  small {
    color: #666c77;
    font-size: 12px;
  }
  section,
  .list {
    display: flex;
    flex-direction: column;
    gap: 8px;
  }
  summary,
  button {
    cursor: pointer;
  }
}

.eyebrow {
  color: #9a3412;
  font-size: 11px;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.list {
  overflow-y: auto;
  scrollbar-width: thin;
}

.account,
.mail {
  position: relative;
  display: grid;
  padding: 10px 14px;
  border: 0;
  border-radius: 12px;
  background: #fff;
  color: inherit;
  font: inherit;
  text-align: left;
  overflow-wrap: anywhere;
}

.account {
  &:hover {
    background: #fff8f3;
  }
  strong {
    padding-right: 48px;
  }
  .address {
    color: #c2410c;
  }
  .copy {
    position: absolute;
    top: 12px;
    right: 14px;
    color: #666c77;
  }
}

.copy {
  font-size: 11px;
  letter-spacing: 0;
}

.mail {
  gap: 2px;
  p {
    margin-top: 8px;
    white-space: pre-wrap;
  }
}

.code {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 6px 0 4px;
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: #f1f3f7;
  color: #2a2d34;
  font-size: 22px;
  letter-spacing: 2px;
  .mail:first-child & {
    background: #102a2a;
    color: #fff;
  }
}

.empty {
  padding: 28px 20px;
  border: 1px dashed #858b96;
  border-radius: 12px;
  text-align: center;
}

.handle {
  display: none;
}

@media (min-width: 1040px) {
  .panel {
    grid-template: auto minmax(0, 1fr) / repeat(2, minmax(0, 1fr));
  }
}

@media (width < 760px) {
  .handle {
    position: fixed;
    top: 45%;
    right: 0;
    z-index: 2;
    display: block;
    width: 16px;
    height: 64px;
    padding: 0;
    border: 0;
    border-radius: 8px 0 0 8px;
    background: #c2410c;
    color: #fff;
    cursor: pointer;
  }
  .panel {
    position: fixed;
    inset: 0;
    z-index: 1;
    width: auto;
    height: auto;
    padding: 20px;
    background: #e7eaf0;
  }
  .handle[aria-expanded='false'] + .panel {
    display: none;
  }
}
