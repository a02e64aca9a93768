body {
  margin: 0;
  font:
    17px/1.45 system-ui,
    sans-serif;
  color: #1d1a14;
  background: #fffaf0;
}
main {
  display: grid;
  gap: 12px;
  max-width: 36rem;
  margin: auto;
  padding: 16px;
}
h1,
p,
ul {
  margin: 0;
}
h1 {
  font-size: 1.35rem;
  line-height: 1.25;
}
small {
  font-weight: 600;
  color: #7a3e00;
}
ul {
  padding-left: 20px;
}
li + li {
  margin-top: 6px;
}
img {
  width: 100%;
  max-height: 180px;
}
progress {
  display: block;
  width: 100%;
  height: 6px;
  appearance: none;
  border: 0;
  background: #f0e2c4;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: #d96c00;
}
button {
  min-height: 52px;
  padding: 8px 16px;
  font: inherit;
  font-weight: 600;
  color: inherit;
  background: white;
  border: 2px solid #1d1a14;
  border-radius: 8px;
  cursor: pointer;
}
button.main {
  color: white;
  background: #1d1a14;
}
button:active {
  opacity: 0.7;
}
