/** SkSL that colors a point of the ground, for the terrain shader. Lengths are in meters. */
export const GROUND_SHADER_SOURCE = `
uniform shader terrainMap;
uniform float cellSize;
uniform float heightStep;
uniform float liquidLevel;
uniform float3 light;
uniform float3 lowland;
uniform float3 highland;
uniform float3 highlight;
uniform float3 shadow;
uniform float3 marking;
uniform float3 rock;
uniform float3 shallows;
uniform float3 depths;
uniform float dimples;
uniform float ripples;
uniform float cracks;

struct Ground { float height; float marking; float3 normal; };

float decodeHeight(float2 bytes) {
  return (bytes.x * 256.0 + bytes.y) * heightStep;
}

// The weight of a cubic B-spline at offset, and its derivative.
float2 getSplineWeight(float offset) {
  float outer = max(2.0 - abs(offset), 0.0);
  float inner = max(1.0 - abs(offset), 0.0);
  return float2(
    (outer * outer * outer - 4.0 * inner * inner * inner) / 6.0,
    sign(offset) * (2.0 * inner * inner - 0.5 * outer * outer));
}

// A spline through 4 x 4 cells, so that neither light nor shores show the grid.
Ground getGround(float2 point) {
  float2 grid = point / cellSize;
  float4 sum = float4(0.0);
  for (int row = -1; row <= 2; row++) {
    float2 north = getSplineWeight(fract(grid.y) - float(row));
    for (int column = -1; column <= 2; column++) {
      float2 east = getSplineWeight(fract(grid.x) - float(column));
      float3 texel = terrainMap.eval(floor(grid) + float2(column, row) + 0.5).rgb;
      float height = decodeHeight(floor(texel.rg * 255.0 + 0.5));
      sum += float4(height, texel.b, height, height) * east.xxyx * north.xxxy;
    }
  }
  return Ground(sum.x, sum.y - 0.5, normalize(float3(-sum.z, cellSize, -sum.w)));
}

// A smooth gradient under one highlight and two shadow tones, as in the illustrations.
float3 applyLight(float3 color, float3 normal, float softness) {
  float exposure = dot(normal, light) - light.y;
  color = mix(color, highlight, 0.3 * getEdge(exposure - 0.1, softness) + 0.4 * smoothstep(-0.05, 0.45, exposure));
  float shade = 0.22 * getEdge(-0.12 - exposure, softness) + 0.2 * getEdge(-0.42 - exposure, softness);
  return mix(color, shadow, shade + 0.36 * smoothstep(0.0, 1.0, -exposure));
}

float3 addPebbles(float3 color, float2 point, float blur) {
  float3 random = hashCell(floor(point));
  float2 offset = fract(point) - 0.2 - 0.6 * random.xy;
  float radius = 0.2 * random.z - 0.07;
  if (radius < 0.03) return color;
  color = mix(color, shadow, 0.35 * getEdge(radius - length(offset + light.xz * radius * 0.6), blur));
  return mix(color, mix(rock, highlight, random.x * 0.7), getEdge(radius - length(offset), blur));
}

float3 addDimples(float3 color, float2 point, float blur) {
  float3 random = hashCell(floor(point / 4.0));
  float2 offset = (fract(point / 4.0) - 0.3 - 0.4 * random.xy) * 4.0;
  float radius = 0.2 + 0.75 * random.z * random.z;
  float3 rimmed = mix(color, highlight, 0.45 * getEdge(radius * 1.2 - length(offset), blur));
  float3 bowl = mix(color, shadow, 0.18 + 0.32 * getEdge(length(offset + light.xz * radius * 0.45) - radius, blur));
  return mix(color, mix(rimmed, bowl, getEdge(radius - length(offset), blur)), dimples);
}

float3 addRipples(float3 color, float2 point, float blur) {
  float phase = point.y * 0.7 + point.x * 0.25 + 0.3 * sin(point.x * 0.9 + 1.5 * sin(point.y * 0.4));
  float width = 0.13 * sin(point.x * 0.8 + floor(phase) * 2.4);
  float offset = fract(phase) - 0.5;
  color = mix(color, highlight, 0.26 * ripples * getEdge(width - abs(offset - 0.12), blur));
  return mix(color, shadow, 0.2 * ripples * getEdge(width - abs(offset + 0.06), blur));
}

// The borders of Voronoi cells.
float3 addCracks(float3 color, float2 point, float blur) {
  float2 grid = point / 2.6;
  float nearest = 9.0;
  float second = 9.0;
  float tint = 0.0;
  for (int row = 0; row <= 1; row++) {
    for (int column = 0; column <= 1; column++) {
      float2 cell = floor(grid) + float2(column, row);
      float3 random = hashCell(cell);
      float offset = distance(grid, cell + 0.56 * (random.xy - 0.5));
      second = min(second, max(nearest, offset));
      if (offset < nearest) tint = random.z;
      nearest = min(nearest, offset);
    }
  }
  color = mix(color, highlight, 0.3 * cracks * tint);
  return mix(color, shadow, 0.5 * cracks * getEdge(0.035 - second + nearest, blur * 0.7));
}

float3 shadeLiquid(float2 point, float depth, float softness) {
  float swirl = sin(point.y * 0.8 + 2.0 * sin(point.x * 0.3)) * sin(point.x * 0.35 + point.y * 0.13);
  return mix(mix(shallows, depths, smoothstep(0.0, 1.3, depth)), shallows, 0.5 * getEdge(swirl - 0.62, softness * 12.0));
}

float3 shadeGround(float2 point, float range) {
  Ground ground = getGround(point);
  float softness = 0.002 + range * 0.00011;
  float3 color = mix(lowland, highland, smoothstep(13.0, 36.0, ground.height));
  float markingCoverage = getEdge(ground.marking, softness * 1.4);
  color = mix(color, marking, markingCoverage);
  if (range < 48.0) {
    float blur = 0.004 + range * (0.0012 + range * 0.00022);
    float3 detailed = color;
    if (cracks > 0.0) detailed = addCracks(detailed, point, blur);
    if (ripples > 0.0) detailed = addRipples(detailed, point, blur);
    if (dimples > 0.0) detailed = addDimples(detailed, point, blur);
    detailed = mix(addPebbles(detailed, point, blur), detailed, smoothstep(7.0, 18.0, range));
    color = mix(detailed, color, smoothstep(18.0, 48.0, range));
  }
  color = mix(applyLight(color, ground.normal, softness), color, 0.4 * markingCoverage);
  float depth = liquidLevel - ground.height;
  if (depth < -0.5) return color;
  color = mix(color, shadow, 0.6 * getEdge(depth + 0.3, softness * 5.0));
  return mix(color, shadeLiquid(point, depth, softness), getEdge(depth, softness * 5.0));
}
`;
