import { GLOBE_UNIFORMS_SOURCE } from '../../components/scene/globe-shader.constants';

/** SkSL. Draws both auroral ovals on thin shells above a globe. Vectors are in the globe's frame. */
export const AURORA_SHADER_SOURCE = `
${GLOBE_UNIFORMS_SOURCE}
uniform float3 northCenter;
uniform float3 southCenter;
// The fraction and the longitude of NORTH_OVAL_STRETCH.
uniform float2 northStretch;
// The geomagnetic latitude of the equatorward edge at midnight, in degrees.
uniform float edgeLatitude;
// From 0 at Kp 0 to 1 at Kp 9.
uniform float activity;
uniform float seconds;

const int SHELL_COUNT = 4;
const float3 LOW_COLOR = float3(0.16, 1.0, 0.56);
const float3 HIGH_COLOR = float3(1.0, 0.3, 0.8);

// The oval is widest and farthest from the pole at magnetic midnight.
float getGlow(float3 point, float spread) {
  float3 pole = point.z > 0.0 ? northCenter : southCenter;
  float3 noon = normalize(sun - pole * dot(sun, pole));
  float stretchAngle = 2.0 * (atan(point.y, point.x) - radians(northStretch.y));
  float stretch = point.z > 0.0 ? northStretch.x * cos(stretchAngle) : 0.0;
  float latitude = 90.0 - degrees(acos(min(dot(point, pole), 1.0))) * (1.0 - stretch);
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
  float4 color = float4(0.0);
  for (int shell = 0; shell < SHELL_COUNT; shell++) {
    float height = float(shell) / float(SHELL_COUNT - 1);
    float2 disc = (position - center) / (radius * (1.012 + 0.04 * height));
    float depth = 1.0 - dot(disc, disc);
    if (depth > 0.0) {
      float3 point = right * disc.x - up * disc.y + front * sqrt(depth);
      float redness = height * height * height;
      float strength = mix(0.5 + 0.15 * activity, 0.15 + 0.5 * activity, redness);
      float alpha = getGlow(point, redness * (1.5 + 2.5 * activity)) * strength * smoothstep(0.0, 0.04, depth);
      color += float4(mix(LOW_COLOR, HIGH_COLOR, redness * redness), 1.0) * alpha * (1.0 - color.a);
    }
  }
  return half4(color);
}
`;
