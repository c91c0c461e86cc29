/** SkSL that starts the sky shader and the terrain shader. */
export const SHARED_SHADER_SOURCE = `
uniform float3 eye;
uniform float3 right;
uniform float3 up;
uniform float3 forward;
uniform float2 center;
uniform float focalLength;

float3 getRay(float2 position) {
  float2 offset = (position - center) / focalLength;
  return normalize(forward + right * offset.x - up * offset.y);
}

// Three repeatable values from 0 to 1. It avoids sin(), whose precision differs between GPUs.
float3 hashCell(float2 cell) {
  float3 seed = fract(cell.xyx * float3(0.1373, 0.1129, 0.0917) + 0.31);
  seed += dot(seed, seed.yzx + 27.19);
  return fract((seed.xxy + seed.yzz) * seed.zyx);
}

// 0 where value is negative and 1 where it is positive, blended across softness.
float getEdge(float value, float softness) {
  return smoothstep(-softness, softness, value);
}

// A curve from -1 to 1 that closes around the horizon.
float getWave(float azimuth, float phase) {
  return 0.5 * sin(azimuth * 5.0 + phase) + 0.32 * sin(azimuth * 11.0 + phase * 2.3) + 0.18 * sin(azimuth * 19.0 - phase);
}
`;
