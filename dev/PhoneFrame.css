.preview {
  display: grid;
  flex: 1;
  place-items: center;
  background: linear-gradient(160deg, #140b33, #4c1d95);
}

.preview-phone {
  width: 390px;
  height: min(844px, 100vh - 56px);
  border: 10px solid #08060d;
  border-radius: 36px;
  background: #140b33;
  box-shadow:
    0 0 0 1px rgb(255 255 255 / 18%),
    0 32px 80px rgb(0 0 0 / 50%);
}
