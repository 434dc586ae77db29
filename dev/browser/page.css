.page {
  display: flex;
  flex: 1;
  min-width: 0;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: light-dark(#dfe6e8, #05080a);
}
.phone {
  display: flex;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100vh - 64px);
  overflow: clip;
  box-shadow: 0 0 0 10px light-dark(#10181c, #2a343b);
  border-radius: 24px;
}
/* A browser would scroll a sheet's clipped container to reach a field that is still sliding in. */
.phone [role='dialog'] > div {
  overflow: clip !important;
}
.panel {
  display: grid;
  box-sizing: border-box;
  width: 340px;
  max-height: calc(100vh - 44px);
  align-content: start;
  gap: 16px;
  overflow: auto;
  color: light-dark(#10181c, #eef3f5);
  font:
    13px/1.4 Inter-Regular,
    sans-serif;
}
.panel > * {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 12px;
  background: light-dark(#ffffff, #141a1f);
}
.panel :is(h2, p, pre) {
  margin: 0;
}
.panel h2 {
  font:
    15px Inter-SemiBold,
    sans-serif;
}
.panel p {
  color: light-dark(#55646d, #9baab3);
}
.panel :is(pre, output) {
  font:
    12px/1.5 JetBrainsMono-Regular,
    monospace;
  font-variant-ligatures: none;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.panel label {
  display: grid;
  grid-template-columns: 100px minmax(0, 1fr);
  align-items: center;
}
.panel :is(input, select, button) {
  padding: 9px 10px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#f2f5f6, #1d252b);
  color: inherit;
  font: inherit;
}
.panel button {
  background: light-dark(#08746c, #3ecfc0);
  color: light-dark(#ffffff, #04211e);
  font-family: Inter-SemiBold, sans-serif;
  cursor: pointer;
}
.panel-toggle {
  display: none;
}

@media (max-width: 860px) {
  .phone {
    width: 100%;
    height: 100%;
    box-shadow: none;
    border-radius: 0;
  }
  .panel {
    position: fixed;
    inset: 0;
    width: auto;
    max-height: none;
    padding: 16px;
    background: light-dark(#dfe6e8, #05080a);
  }
  .panel[data-open='false'] {
    display: none;
  }
  .panel-toggle {
    position: fixed;
    z-index: 1;
    top: 45%;
    right: 0;
    display: block;
    width: 12px;
    height: 48px;
    padding: 0;
    border: 0;
    border-radius: 6px 0 0 6px;
    background: #8884;
  }
}
