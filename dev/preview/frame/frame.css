body {
  background: light-dark(#d6d8e4, #1d1f33);
}

.workbench {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  justify-content: center;
  margin: auto;
  padding: 12px;
}

.device {
  display: flex;
  gap: 20px;
  align-items: center;
}

.phone {
  width: 390px;
  height: clamp(568px, 100vh - 44px, 844px);
  border: 10px solid #05060f;
  border-radius: 48px;
  box-shadow: 0 24px 48px rgb(5 6 40 / 30%);
}

.panel {
  display: grid;
  gap: 10px;
  width: 220px;
  padding: 18px;
  border-radius: 20px;
  font-size: 14px;
  background: light-dark(#fff, #16182f);
}

.panel h2,
.panel p {
  margin: 0;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 28px;
}

.panel input,
.panel select {
  font: inherit;
  accent-color: light-dark(#0a0b5c, #c7ff70);
}

.dev-button.notification {
  display: grid;
  gap: 2px;
  padding: 10px 14px;
  font-weight: 400;
  text-align: left;
}
