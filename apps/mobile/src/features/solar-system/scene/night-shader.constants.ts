/** SkSL. Two violet shadow crescents and a rim light, over a disc of radius 1. `light` points toward the light. */
export const NIGHT_SHADER_SOURCE = `
uniform float3 light;

const float3 SHADOW_COLOR = float3(0.14, 0.04, 0.46);

half4 main(float2 position) {
  float3 normal = float3(position, sqrt(saturate(1.0 - dot(position, position))));
  float brightness = dot(normal, normalize(light));
  float shadow = 0.24 * (1.0 - smoothstep(0.17, 0.21, brightness)) + 0.42 * (1.0 - smoothstep(-0.06, -0.02, brightness));
  float rim = 0.45 * smoothstep(0.92, 0.95, length(position)) * smoothstep(0.3, 0.8, brightness);
  return half4(SHADOW_COLOR * shadow + rim, shadow + rim);
}
`;
