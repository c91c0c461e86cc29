import { GROUND_SHADER_SOURCE } from './ground-shader.constants';
import { MAX_ROCK_COUNT } from './rocks.rules';
import { SHARED_SHADER_SOURCE } from './shared-shader.constants';

/** Marches one ray a pixel through the terrain map. Colors are premultiplied, and transparent where the sky shows. */
export const TERRAIN_SHADER_SOURCE = `${SHARED_SHADER_SOURCE}${GROUND_SHADER_SOURCE}
uniform shader firstSprite;
uniform shader secondSprite;
uniform shader thirdSprite;
uniform float4 spriteBounds[3];
uniform float4 rocks[${MAX_ROCK_COUNT}];
uniform float3 sun;
uniform float3 haze;
uniform float hazeDensity;
uniform float maxHeight;

const float MAX_RANGE = 400.0;
// The angle across which an outline is blended, in radians.
const float OUTLINE_ANGLE = 0.0026;
const float3 ROCK_SQUASH = float3(1.0, 1.3, 1.0);

struct Hit { float range; float coverage; };
struct Layer { float4 color; float range; };

float getClearance(float3 ray, float range) {
  float3 point = eye + ray * range;
  float2 texel = terrainMap.eval(point.xz / cellSize + 0.5).rg;
  return point.y - max(decodeHeight(texel * 255.0), liquidLevel);
}

// above and below each hold a range and its clearance.
float refineRange(float3 ray, float2 above, float2 below) {
  for (int index = 0; index < 3; index++) {
    float range = 0.5 * (above.x + below.x);
    float2 middle = float2(range, getClearance(ray, range));
    if (middle.y < 0.0) below = middle; else above = middle;
  }
  return mix(above.x, below.x, above.y / (above.y - below.y));
}

// A ray that narrowly misses covers part of its pixel, which smooths the skyline.
Hit marchRay(float3 ray) {
  float2 previous = float2(0.0, 1.0);
  float range = 1.2;
  float closestAngle = OUTLINE_ANGLE;
  float closestRange = MAX_RANGE;
  for (int index = 0; index < 110; index++) {
    float clearance = getClearance(ray, range);
    if (clearance < 0.0) return Hit(refineRange(ray, previous, float2(range, clearance)), 1.0);
    if (clearance < closestAngle * range) {
      closestAngle = clearance / range;
      closestRange = range;
    }
    previous = float2(range, clearance);
    range += min(0.9 * clearance, 12.0 + 400.0 * pow(max(ray.y, 0.0), 3.0)) + 0.4 + 0.008 * range;
    if (range > MAX_RANGE || (ray.y > 0.0 && eye.y + ray.y * range > maxHeight))
      return Hit(closestRange, 1.0 - closestAngle / OUTLINE_ANGLE);
  }
  return Hit(range, 1.0);
}

float4 blendOver(float4 front, float4 back) {
  return front + back * (1.0 - front.a);
}

Layer drawLand(float3 ray) {
  float4 farHills = float4(haze, 1.0) * getEdge(0.04 + 0.022 * getWave(atan(ray.x, ray.z), 1.0) - ray.y, 0.0015);
  Hit hit = marchRay(ray);
  if (hit.coverage <= 0.0) return Layer(farHills, MAX_RANGE);
  float3 color = shadeGround(eye.xz + ray.xz * hit.range, hit.range);
  color = mix(color, shadow, 0.26 * smoothstep(0.15, 0.85, -ray.y));
  color = mix(haze, color, exp(-hazeDensity * hit.range));
  float opacity = hit.coverage * (1.0 - smoothstep(0.75 * MAX_RANGE, MAX_RANGE, hit.range));
  return Layer(blendOver(float4(color, 1.0) * opacity, farHills), hit.coverage < 1.0 ? MAX_RANGE : hit.range);
}

// Rocks are squashed spheres, half sunk in the ground.
Layer drawRocks(Layer land, float3 ray) {
  float3 groundPoint = eye + ray * land.range;
  float3 direction = normalize(ray * ROCK_SQUASH);
  float shadowOffset = 4.0;
  float nearestRange = land.range;
  float4 nearestRock = float4(0.0);
  for (int index = 0; index < ${MAX_ROCK_COUNT}; index++) {
    float radius = rocks[index].w;
    if (radius <= 0.0) break;
    float2 offset = (groundPoint.xz - rocks[index].xz) / radius + 0.5 * sun.xz;
    shadowOffset = min(shadowOffset, dot(offset, offset));
    float3 toRock = (rocks[index].xyz - eye) * ROCK_SQUASH;
    float along = dot(toRock, direction);
    float halfChordSquared = radius * radius - dot(toRock, toRock) + along * along;
    if (halfChordSquared <= 0.0 || along <= 0.0) continue;
    float range = (along - sqrt(halfChordSquared)) / length(ray * ROCK_SQUASH);
    if (range < nearestRange) {
      nearestRange = range;
      nearestRock = rocks[index];
    }
  }
  float4 color = mix(land.color, float4(shadow, 1.0), 0.35 * getEdge(1.2 - shadowOffset, 0.08));
  if (nearestRock.w == 0.0) return Layer(color, land.range);
  float3 normal = normalize((eye + ray * nearestRange - nearestRock.xyz) * ROCK_SQUASH);
  float inset = nearestRock.w * (1.0 - length(cross(normal, direction)));
  float coverage = smoothstep(0.0, OUTLINE_ANGLE * nearestRange, inset);
  return Layer(mix(color, float4(applyLight(rock, normal, 0.02), 1.0), coverage), nearestRange);
}

// bounds holds a sprite's left, top, side and depth.
float2 getSpritePoint(float2 position, float4 bounds) {
  return (position - bounds.xy) / bounds.z;
}

Layer drawSprite(Layer scene, float4 color, float range) {
  if (range > scene.range) return scene;
  return Layer(blendOver(color, scene.color), color.a > 0.5 ? range : scene.range);
}

half4 main(float2 position) {
  float3 ray = getRay(position);
  float rangePerDepth = 1.0 / dot(ray, forward);
  Layer scene = drawRocks(drawLand(ray), ray);
  scene = drawSprite(scene, firstSprite.eval(getSpritePoint(position, spriteBounds[0])), spriteBounds[0].w * rangePerDepth);
  scene = drawSprite(scene, secondSprite.eval(getSpritePoint(position, spriteBounds[1])), spriteBounds[1].w * rangePerDepth);
  scene = drawSprite(scene, thirdSprite.eval(getSpritePoint(position, spriteBounds[2])), spriteBounds[2].w * rangePerDepth);
  return half4(scene.color);
}
`;
