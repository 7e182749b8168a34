.map {
  position: absolute;
  inset: 0;
  overflow: hidden;
  background-color: #1b1d23;
  background-image: linear-gradient(#2a2d35 1px, transparent 1px), linear-gradient(90deg, #2a2d35 1px, transparent 1px);
  background-size: 32px 32px;
}

.map-container {
  height: 100%;
  isolation: isolate;
}

.map-marker {
  display: flex;
}

.map-marker[role='button'] {
  cursor: pointer;
}

.map-attribution {
  position: absolute;
  margin: 0 0 1px 20px;
  color: #8189a0;
  font:
    8px/10px Inter_500Medium,
    sans-serif;
  pointer-events: none;
}
