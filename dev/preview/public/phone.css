body {
  margin: 0;
}

#root {
  display: flex;
  justify-content: center;
  align-items: start;
  gap: 32px;
  padding: 20px 32px;
}

.phone {
  position: sticky;
  top: 20px;
  flex: none;
  width: 390px;
  height: clamp(620px, 100vh - 60px, 844px);
  overflow: hidden;
  border: 10px solid #12161d;
  border-radius: 48px;
  background: #085ca7;
  box-shadow: 0 0 0 1px #3a4350, 0 16px 40px rgb(0 0 0 / 25%);
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  height: 44px;
  padding: 0 26px;
  color: #fff;
  font-size: 16px;
  pointer-events: none;
}

.status-bar b {
  margin-right: auto;
  font-size: 14px;
  font-weight: 500;
}

/* On a narrow window the app alone fills the page. */
@media (max-width: 799px) {
  #root {
    padding: 0;
  }

  .phone {
    top: 0;
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
    box-shadow: none;
  }

  #root .panel,
  .status-bar {
    display: none;
  }
}
