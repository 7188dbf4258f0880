html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A desktop window shows the app at phone size. Narrower windows, tablets included, fill the viewport. */
@media (min-width: 900px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    /* The app sets its own colour inline. */
    background: #d5d3dd !important;
  }

  body #root {
    flex: none;
    width: 390px;
    height: min(844px, 96vh);
    border-radius: 28px;
    overflow: hidden;
  }
}

/* Phones draw their scroll indicators over the content. */
* {
  scrollbar-width: none;
}

/* On a phone, text can shrink below the width of its longest word, which then wraps. */
:where([dir]) {
  min-width: 0;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

.notification {
  position: fixed;
  top: 12px;
  left: 50%;
  width: min(366px, 94vw);
  padding: 14px 18px;
  transform: translateX(-50%);
  border: 0;
  border-radius: 20px;
  background: #fff;
  box-shadow: 0 8px 32px #0005;
  color: #17141f;
  font: 15px/22px PlexRegular;
  text-align: left;
  white-space: pre-line;
}

.time-picker {
  padding: 16px 24px;
  border: 0;
  border-radius: 12px;
  font: 40px PlexSemiBold;
}
