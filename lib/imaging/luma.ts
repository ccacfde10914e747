/** The shares of red, green and blue in brightness: Rec. 601, as JPEG stores it. */
export const LUMA = [0.299, 0.587, 0.114] as const;

export function lumaOf([red, green, blue]: number[]): number {
  return LUMA[0] * red + LUMA[1] * green + LUMA[2] * blue;
}

export const SKSL_LUMA = `half luma(half4 color) { return dot(color.rgb, half3(${LUMA.join()})); }`;
