/** SkSL. Declares what `getGlobeUniforms` returns. */
export const GLOBE_UNIFORMS_SOURCE = `
uniform float2 center;
uniform float radius;
uniform float3 right;
uniform float3 up;
uniform float3 front;
uniform float3 sun;
`;

/** SkSL. The maps are equirectangular and span 0 to 1 on both axes; vectors are in the globe's frame. */
export const GLOBE_SHADER_SOURCE = `
uniform shader dayMap;
uniform shader nightMap;
uniform shader elevationMap;
${GLOBE_UNIFORMS_SOURCE}
uniform float3 nightTint;
uniform float relief;
uniform float atmosphere;

const float PI = 3.14159265;
const float2 ELEVATION_TEXEL = float2(1.0 / 1024.0, 1.0 / 512.0);
const float3 DUST_EXPOSURE = float3(1.16, 1.16, 1.2);
const float3 MOONLIGHT = float3(0.13, 0.13, 0.17);
const float3 WATER_GLOW = float3(0.02, 0.22, 0.55);
const float3 AIR_COLOR = float3(0.35, 0.68, 1.0);

float2 toMapPoint(float3 point) {
  return float2(0.5 + atan(point.y, point.x) / (2.0 * PI), 0.5 - asin(clamp(point.z, -1.0, 1.0)) / PI);
}

float getRise(float2 mapPoint, float2 offset) {
  return elevationMap.eval(mapPoint + offset).r - elevationMap.eval(mapPoint - offset).r;
}

float3 getTerrainNormal(float3 point, float2 mapPoint) {
  float axisDistance = max(length(point.xy), 0.15);
  float3 east = float3(-point.y, point.x, 0.0) / axisDistance;
  float eastRise = getRise(mapPoint, float2(ELEVATION_TEXEL.x, 0.0)) / axisDistance;
  float northRise = getRise(mapPoint, float2(0.0, -ELEVATION_TEXEL.y));
  float sampleArc = 2.0 * PI * ELEVATION_TEXEL.y;
  return normalize(point - (east * eastRise + cross(point, east) * northRise) * relief / sampleArc);
}

// Mostly Lommel-Seeliger: dust scatters light back to the Sun, so a full disc is bright to its edge.
float getDustBrightness(float3 point, float2 mapPoint, float viewCosine) {
  // Slopes fade out at the edge, where the map is too foreshortened to sample.
  float3 normal = mix(point, getTerrainNormal(point, mapPoint), smoothstep(0.05, 0.45, viewCosine));
  float sunCosine = max(dot(normal, sun), 0.0);
  float reflectance = mix(2.0 * sunCosine / (sunCosine + max(viewCosine, 0.05)), sunCosine, 0.2);
  return pow(min(reflectance, 1.25), 0.55) * smoothstep(-0.05, 0.03, dot(point, sun));
}

half4 main(float2 position) {
  float2 disc = (position - center) / radius;
  float coverage = saturate((1.0 - length(disc)) * radius);
  if (coverage == 0.0) return half4(0.0);

  float viewCosine = sqrt(1.0 - dot(disc, disc));
  float3 point = right * disc.x - up * disc.y + front * viewCosine;
  float2 mapPoint = toMapPoint(point);
  float3 dayColor = dayMap.eval(mapPoint).rgb;

  float3 color;
  if (atmosphere > 0.0) {
    float3 nightColor = nightMap.eval(mapPoint).rgb * nightTint;
    // The map's oceans are almost black, which would hide the line between day and night.
    float water = smoothstep(0.0, 0.05, dayColor.b - max(dayColor.r, dayColor.g)) * (1.0 - dayColor.r);
    float3 surfaceColor = mix(pow(dayColor, float3(0.7)), float3(1.0), WATER_GLOW * water);
    float3 hazyColor = mix(surfaceColor, AIR_COLOR, 0.08 + 0.7 * pow(1.0 - viewCosine, 2.5));
    color = mix(nightColor + hazyColor * MOONLIGHT, hazyColor, smoothstep(-0.12, 0.18, dot(point, sun)));
  } else {
    float3 dustColor = pow(dayColor, float3(0.85)) * DUST_EXPOSURE;
    color = dustColor * mix(nightTint, float3(1.0), getDustBrightness(point, mapPoint, viewCosine));
  }
  return half4(saturate(color) * coverage, coverage);
}
`;
