/* The colour variables are set from the shared palette by applyPalette.js. */
* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px/21px Poppins,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
dl,
dd,
figure,
ol,
ul {
  margin: 0;
  padding: 0;
}

ol,
ul {
  list-style: none;
}
h1 {
  font-size: 24px;
  line-height: 30px;
  font-weight: 600;
}
h2 {
  font-size: 17px;
  line-height: 22px;
  font-weight: 600;
}
h3,
strong {
  font-size: inherit;
  font-weight: 600;
}
a {
  color: var(--link);
  font-weight: 500;
  text-decoration: none;
}
a:hover,
p a,
.notice a {
  text-decoration: underline;
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
}
svg {
  flex: none;
}
:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

.muted {
  color: var(--secondary-text);
}
.small {
  font-size: 13px;
  line-height: 18px;
}
.typed {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.one-line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
