import { MINIMUM_SCALE } from './chart.constants';
import { MILKY_WAY_AXES } from './milky-way.constants';
import { FACE_LIMIT, GRID_SIZE, MAXIMUM_GLOW_RADIUS, SLOT_COUNT } from './star-texture.rules';

/** Both shaders take these uniforms, in the order of `getUniforms` in sky-drawing.ts. */
const SHARED_SOURCE = `
uniform float3 right;
uniform float3 up;
uniform float3 forward;
uniform float scale;
uniform float2 center;
uniform float3 north;
uniform float3 east;
uniform float3 zenith;
uniform float3 sun;

float2 toPlane(float2 point) {
  return float2(point.x - center.x, center.y - point.y) / scale;
}

float3 toDirection(float2 plane) {
  float radiusSquared = dot(plane, plane);
  return (2.0 * plane.x * right + 2.0 * plane.y * up + (1.0 - radiusSquared) * forward) / (1.0 + radiusSquared);
}

// 0 while the Sun is 18 degrees or more below the horizon, and 1 once it is up.
float getDaylight() {
  float daylight = saturate(1.0 + dot(sun, zenith) / 0.31);
  return daylight * daylight;
}
`;

export const SKY_SHADER_SOURCE = `${SHARED_SOURCE}
uniform shader stars;
uniform shader milkyWay;

const float PI = 3.14159265;
const float GRID_SIZE = ${GRID_SIZE};
const float3x3 MILKY_WAY_AXES = float3x3(${MILKY_WAY_AXES.flat().join(', ')});

// Returns a face coordinate and the texel's blue channel.
float2 readTexel(float2 cell, float layer) {
  float3 bytes = floor(float3(stars.eval(cell + float2(0.5, 0.5 + layer * GRID_SIZE)).rgb) * 255.0 + 0.5);
  return float2(((bytes.r * 256.0 + bytes.g) / 65535.0 * 2.0 - 1.0) * ${FACE_LIMIT}, bytes.b / 255.0);
}

float3 getStarColor(float warmth) {
  float3 color = mix(float3(0.56, 0.72, 1.0), float3(1.0, 0.98, 0.95), smoothstep(0.0, 0.38, warmth));
  color = mix(color, float3(1.0, 0.8, 0.52), smoothstep(0.38, 0.64, warmth));
  return mix(color, float3(1.0, 0.52, 0.3), smoothstep(0.6, 0.95, warmth));
}

// offset is the distance from the star as a fraction of its glow radius. size is 0.07 for the faintest star.
float3 getStarLight(float offset, float size, float warmth, float exposure) {
  float coreRadius = mix(0.4, 0.2, sqrt(size));
  float core = 1.0 - smoothstep(coreRadius * 0.55, coreRadius * 1.35, offset);
  float falloff = saturate(1.0 - offset);
  float3 color = getStarColor(warmth);
  return (mix(color, float3(1.0), 0.25) * core + color * falloff * falloff * 0.65) * min(1.0, size * exposure);
}

float3 getStarsLight(float3 direction, float localScale) {
  float3 extent = abs(direction);
  float3 local = direction;
  float faceIndex = 4.0;
  if (extent.x >= extent.y && extent.x >= extent.z) {
    local = direction.yzx;
    faceIndex = 0.0;
  } else if (extent.y >= extent.z) {
    local = direction.zxy;
    faceIndex = 2.0;
  }
  if (local.z < 0.0) faceIndex += 1.0;
  local.z = abs(local.z);
  float2 cell = clamp(floor((local.xy / local.z + 1.0) / 2.0 * GRID_SIZE), 0.0, GRID_SIZE - 1.0);
  cell.x += faceIndex * GRID_SIZE;

  // Stars grow much more slowly than the zoom, and faint ones brighten with it.
  float radiusFactor = pow(min(1.0, ${MINIMUM_SCALE}.0 / localScale), 0.72);
  float maximumRadius = ${MAXIMUM_GLOW_RADIUS} * radiusFactor;
  float exposure = mix(8.0, 3.8, radiusFactor);
  float3 light = float3(0.0);
  for (int slot = 0; slot < ${SLOT_COUNT}; slot++) {
    float2 uAndSize = readTexel(cell, float(2 * slot));
    if (uAndSize.y == 0.0) break;
    float2 vAndWarmth = readTexel(cell, float(2 * slot + 1));
    float angle = distance(local, normalize(float3(uAndSize.x, vAndWarmth.x, 1.0)));
    light += getStarLight(angle / (uAndSize.y * maximumRadius), uAndSize.y, vAndWarmth.y, exposure);
  }
  return light;
}

// The milkyWay shader maps the photograph to the unit square.
float3 getMilkyWayLight(float3 direction) {
  float3 local = direction * MILKY_WAY_AXES;
  float2 position = 0.5 - float2(atan(local.y, local.x) / 2.0, asin(clamp(local.z, -1.0, 1.0))) / PI;
  float3 photograph = max(float3(milkyWay.eval(position).rgb) - 0.02, 0.0);
  return photograph / (photograph + 0.36) * float3(0.8, 0.72, 0.92);
}

float3 getAirLight(float3 direction, float daylight) {
  float haze = exp(-3.6 * abs(dot(direction, zenith)));
  float3 night = mix(float3(0.032, 0.045, 0.19), float3(0.17, 0.13, 0.45), haze) + float3(0.16, 0.1, 0.08) * pow(haze, 4.0);
  float3 day = mix(float3(0.09, 0.2, 0.52), float3(0.26, 0.4, 0.72), haze);
  float sunGlow = exp(3.5 * (dot(direction, sun) - 1.0)) * haze * sqrt(daylight);
  return mix(night, day, daylight) + float3(0.7, 0.26, -0.2) * sunGlow;
}

half4 main(float2 point) {
  float2 plane = toPlane(point);
  float3 direction = toDirection(plane);
  float daylight = getDaylight();
  float3 background = getAirLight(direction, daylight) + getMilkyWayLight(direction) * (1.0 - daylight);
  float3 starlight = saturate(getStarsLight(direction, scale * (1.0 + dot(plane, plane)))) * (1.0 - 0.5 * daylight);
  return half4(half3(saturate(background * (1.0 - starlight) + starlight)), 1.0);
}
`;

/** Hills and fir trees along the horizon. The ground turns translucent as the view tilts down to it. */
export const GROUND_SHADER_SOURCE = `${SHARED_SOURCE}
const float SKYLINE_LIMIT = 0.08;
const float TREES_PER_RADIAN = 300.0 / 6.2831853;

float getTreeHeight(float azimuth) {
  float position = azimuth * TREES_PER_RADIAN;
  float variation = fract(sin(floor(position) * 12.9898) * 437.585);
  float grove = smoothstep(0.0, 0.7, sin(azimuth * 7.0) + 0.6 * sin(azimuth * 12.0 + 2.0));
  return (1.0 - abs(2.0 * fract(position) - 1.0)) * (0.016 + 0.026 * variation) * grove;
}

float getCoverage(float height, float skyline) {
  return saturate((skyline - height) * scale + 0.5);
}

half4 main(float2 point) {
  float3 direction = toDirection(toPlane(point));
  float height = dot(direction, zenith);
  if (height > SKYLINE_LIMIT) return half4(0.0);

  float azimuth = atan(dot(direction, east), dot(direction, north));
  float mountains = 0.062 - 0.03 * abs(sin(azimuth * 4.0 + 1.0)) - 0.018 * abs(sin(azimuth * 9.5)) + 0.003 * sin(azimuth * 43.0);
  float hills = 0.004 + 0.01 * sin(azimuth * 6.0) + 0.005 * sin(azimuth * 15.0 + 1.0);
  float forest = -0.034 + 0.012 * sin(azimuth * 5.0 + 2.0) + getTreeHeight(azimuth);

  float3 color = mix(float3(0.22, 0.17, 0.48), float3(0.14, 0.12, 0.39), saturate(height / 0.05));
  color = mix(color, float3(0.085, 0.09, 0.29), getCoverage(height, hills));
  color = mix(color, float3(0.03, 0.04, 0.14), getCoverage(height, forest));
  color += float3(0.02, 0.08, 0.07) * getDaylight();
  float opacity = mix(0.4, 1.0, smoothstep(0.0, 0.3, dot(forward, zenith))) * getCoverage(height, mountains);
  return half4(half3(color * opacity), half(opacity));
}
`;
