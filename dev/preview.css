@font-face {
  font-family: Galmuri11-Bold;
  src: url('../assets/fonts/Galmuri11-Bold.ttf');
}
@font-face {
  font-family: NanumGothicCoding;
  src: url('../assets/fonts/NanumGothicCoding.ttf');
}
@font-face {
  font-family: NanumGothicCoding-Bold;
  src: url('../assets/fonts/NanumGothicCoding-Bold.ttf');
}

:root {
  --background: light-dark(#faf6ea, #12100c);
  --foreground: light-dark(#1e1a14, #f4e7c5);
  --tint: color-mix(in srgb, var(--foreground) 8%, var(--background));
  background: var(--background);
  color: var(--foreground);
  accent-color: var(--foreground);
}
:root[data-theme='light'] {
  color-scheme: light;
}
:root[data-theme='dark'] {
  color-scheme: dark;
}

body {
  display: flex;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
}

#phone {
  position: relative;
  display: flex;
  flex: 1;
  overflow: clip;
  word-break: keep-all;

  /* What a phone does by itself. */
  * {
    scrollbar-width: none;
  }
  ::selection {
    background: color-mix(in srgb, var(--foreground) 30%, transparent);
  }
  input,
  textarea {
    outline: none;
  }
  [aria-hidden='true']:not([inert]) [inert] {
    visibility: hidden;
  }
}

@media (min-width: 900px) {
  body {
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: var(--tint);
  }
  #phone {
    flex: none;
    width: 390px;
    height: min(844px, 100dvh - 24px);
    border: 2px solid var(--foreground);
    border-radius: 20px;
    background: var(--background);
  }
}

#panel aside {
  width: 420px;
  max-height: calc(100dvh - 24px);
  overflow: auto;
  font: 14px/20px NanumGothicCoding;

  h1 {
    margin: 0;
    font: 24px/32px Galmuri11-Bold;
  }
  h2 {
    margin: 16px 0 4px;
    font: 14px/20px NanumGothicCoding-Bold;
  }
  p {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 4px 8px;
    margin: 4px 0;
  }
  ul {
    max-height: 200px;
    margin: 0;
    padding: 0;
    overflow: auto;
    list-style: none;
  }
  li {
    margin-bottom: 4px;
  }
  pre {
    margin: 4px 0;
    font: inherit;
    white-space: pre-wrap;
  }
  img {
    max-height: 140px;
  }
  textarea {
    flex: 1;
    resize: vertical;
  }
  /* Shows its button alone. */
  [type='file'] {
    width: 104px;
  }
  button,
  select,
  textarea,
  input:not([type='file']),
  ::file-selector-button {
    padding: 4px 8px;
    border: 1px solid var(--foreground);
    border-radius: 6px;
    background: var(--background);
    color: var(--foreground);
    font: inherit;
    text-align: left;
  }
}
