/** The pen and paper of a signature. The paper is opaque, since JPEG would turn clear to black. */
export const INK = { penColor: '#111111', backgroundColor: '#FFFFFF', minWidth: 1, maxWidth: 3 };
