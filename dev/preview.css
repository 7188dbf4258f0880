/* A desktop window shows the app at phone size. Narrower windows, tablets included, fill the viewport. */
@media (min-width: 900px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    background: #d5d3dd;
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
