// What the phone's signature pad changes in react-native-signature-canvas's page.

// The buttons are ours, so the library's own are hidden.
export const PAGE_STYLE = `
  .m-signature-pad, .m-signature-pad--body { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }`;

// The page wipes its background when it first sizes the canvas, and Android's JPEG would turn that
// clear paper as black as the ink. Drawing the strokes again lays the paper under them.
export const PAGE_SCRIPT = `
  signaturePad.toDataURL = function (type) {
    this.fromData(this.toData());
    return this.canvas.toDataURL(type);
  };
  true;`;
