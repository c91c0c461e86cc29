import { SHARED_SHADER_SOURCE } from './shared-shader.constants';

export const SKY_SHADER_SOURCE = `${SHARED_SHADER_SOURCE}
uniform float3 zenith;
uniform float3 horizon;
uniform float3 glow;
uniform float cloudOpacity;
uniform float2 sunCenter;
uniform float sunRadius;
uniform float sunOpacity;

// One star a cell, on a stereographic grid, which keeps stars round.
float3 addStars(float3 color, float3 ray) {
  float2 grid = 20.0 * ray.xz / (1.0 + ray.y);
  float3 random = hashCell(floor(grid));
  float offset = length(fract(grid) - 0.15 - 0.7 * random.xy);
  float star = getEdge(0.012 + 0.045 * pow(random.z, 5.0) - offset, 0.016) * smoothstep(0.0, 0.15, ray.y);
  float galacticLatitude = dot(ray, float3(0.74, 0.6, -0.3));
  color += float3(0.09, 0.04, 0.17) * exp(-18.0 * galacticLatitude * galacticLatitude);
  return mix(color, mix(float3(0.75, 0.89, 1.0), float3(1.0, 0.93, 0.75), random.x), star);
}

float3 addClouds(float3 color, float3 ray) {
  float azimuth = atan(ray.x, ray.z);
  for (int index = 0; index < 4; index++) {
    float layer = float(index);
    float middle = 0.17 + 0.13 * layer + 0.018 * getWave(azimuth, layer * 2.1);
    float thickness = (0.013 + 0.002 * layer) * (0.6 + 1.2 * sin(azimuth * 4.0 + layer * 2.6));
    color = mix(color, mix(horizon, glow, 0.4), cloudOpacity * getEdge(thickness - abs(ray.y - middle), 0.002));
  }
  return color;
}

half4 main(float2 position) {
  float3 ray = getRay(position);
  if (ray.y < 0.0) return half4(horizon, 1.0);
  float elevation = ray.y;
  float3 color = cloudOpacity > 0.0
    ? addClouds(mix(horizon, zenith, smoothstep(-0.05, 0.8, elevation)), ray)
    : addStars(mix(zenith, horizon, exp(-3.6 * elevation)), ray);
  float sunOffset = distance(position, sunCenter);
  color = mix(color, glow, 0.9 * exp(-sunOffset / (1.3 * sunRadius + 0.04 * focalLength)));
  float halo = getEdge(1.35 * sunRadius - sunOffset, 0.6) + getEdge(1.85 * sunRadius - sunOffset, 0.6);
  color = mix(color, glow, 0.16 * halo * sunOpacity);
  color = mix(color, float3(1.0, 0.99, 0.94), sunOpacity * getEdge(sunRadius - sunOffset, 0.6));
  return half4(color, 1.0);
}
`;
