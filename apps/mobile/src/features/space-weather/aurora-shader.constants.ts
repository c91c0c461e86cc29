import { GLOBE_UNIFORMS_SOURCE } from '../../components/scene/globe-shader.constants';

/** SkSL. Draws both auroral ovals on thin shells above a globe. Vectors are in the globe's frame. */
export const AURORA_SHADER_SOURCE = `
${GLOBE_UNIFORMS_SOURCE}
uniform float3 pole;
// The geomagnetic latitude of the equatorward edge at midnight, in degrees.
uniform float edgeLatitude;
// From 0 at Kp 0 to 1 at Kp 9.
uniform float activity;
uniform float seconds;

const int SHELL_COUNT = 4;
const float3 LOW_COLOR = float3(0.16, 1.0, 0.56);
const float3 HIGH_COLOR = float3(1.0, 0.3, 0.8);

// The oval is widest and farthest from the pole at magnetic midnight.
float getGlow(float3 point, float3 noon, float spread) {
  float latitude = degrees(asin(min(abs(dot(point, pole)), 1.0)));
  float angle = atan(dot(point, cross(pole, noon)), dot(point, noon));
  float night = 0.5 - 0.5 * cos(angle);
  float ripple = sin(angle * 7.0 + seconds * 0.7) + 0.6 * sin(angle * 13.0 - seconds * 1.1);
  float edge = edgeLatitude + 8.0 * (1.0 - night) + ripple * (0.35 + 0.5 * activity) - spread;
  float halfWidth = mix(2.2, 3.6 + 4.0 * activity, night);
  float offset = (latitude - edge - halfWidth) / halfWidth;
  float rays = 0.82 + 0.18 * sin(angle * 61.0 + 3.0 * sin(angle * 17.0 + seconds));
  return exp(-1.6 * offset * offset) * rays * mix(0.55, 1.0, night);
}

half4 main(float2 position) {
  float3 noon = normalize(sun - pole * dot(sun, pole));
  float4 color = float4(0.0);
  for (int shell = 0; shell < SHELL_COUNT; shell++) {
    float height = float(shell) / float(SHELL_COUNT - 1);
    float2 disc = (position - center) / (radius * (1.012 + 0.04 * height));
    float depth = 1.0 - dot(disc, disc);
    if (depth > 0.0) {
      float3 point = right * disc.x - up * disc.y + front * sqrt(depth);
      float redness = height * height * height;
      float strength = mix(0.5 + 0.15 * activity, 0.15 + 0.5 * activity, redness);
      float alpha = getGlow(point, noon, redness * (1.5 + 2.5 * activity)) * strength * smoothstep(0.0, 0.04, depth);
      color += float4(mix(LOW_COLOR, HIGH_COLOR, redness * redness), 1.0) * alpha * (1.0 - color.a);
    }
  }
  return half4(color);
}
`;
