/*
 * A photo studio in closed form, so that no environment map is loaded or
 * filtered. Its ceiling follows the world's up axis; its lamps follow the camera.
 */
export const lightingFunctions = /* glsl */ `
uniform mediump sampler2D heightMap;

const vec3 KEY_LIGHT_OFFSET = vec3(-0.55, 0.1, 0.5); // from overhead, in the view frame
const vec3 RIM_LIGHT_COLOR = vec3(0.85, 0.92, 1.0);

// A bright ceiling over a dim floor, a round key light and two upright strips.
float getStudioRadiance(vec3 direction, vec3 up, vec3 toKeyLight) {
  float elevation = dot(direction, up);
  float leftStrip = 1.0 - smoothstep(0.05, 0.38, abs(direction.x + 0.6));
  float rightStrip = smoothstep(0.7, 1.0, direction.x);
  float keyLight = smoothstep(0.6, 0.99, dot(direction, toKeyLight));
  return mix(0.22, 0.95, smoothstep(-0.7, 0.5, elevation))
    + 3.6 * keyLight * keyLight
    + 2.2 * leftStrip * smoothstep(-0.3, 0.3, direction.z)
    + 0.7 * rightStrip;
}

// CAD exports carry only a colour. A light grey is usually steel or aluminium.
float estimateMetalness(vec3 albedo, float value) {
  float chroma = value - min(albedo.r, min(albedo.g, albedo.b));
  float greyness = (1.0 - smoothstep(0.08, 0.2, chroma))
    * smoothstep(0.3, 0.5, value) * (1.0 - smoothstep(0.86, 0.96, value));
  return mix(0.08, 0.3, greyness);
}

// The fraction of light that the parts above this point let through.
float getSkyVisibility(float normalElevation) {
  float surroundingHeight = textureLod(heightMap, heightMapPoint.xy, 0.0).r;
  float depthBelow = max(surroundingHeight - heightMapPoint.z, 0.0);
  return 1.0 - (0.4 + 0.2 * normalElevation) * depthBelow / (depthBelow + 0.25);
}

vec3 shadeSurface(vec3 albedo, vec3 normal, vec3 viewDirection, float grazing) {
  vec3 up = viewUpVector;
  vec3 toKeyLight = normalize(0.8 * up + KEY_LIGHT_OFFSET);
  float radiance = getStudioRadiance(reflect(-viewDirection, normal), up, toKeyLight);
  float irradiance = 0.36 + 0.14 * dot(normal, up)
    + 0.58 * max(dot(normal, toKeyLight), 0.0)
    + 0.34 * (1.0 - grazing);
  float visibility = getSkyVisibility(dot(normal, up));
  float value = max(albedo.r, max(albedo.g, albedo.b));
  float light = visibility * mix(irradiance, radiance, estimateMetalness(albedo, value));
  // The selection glows, so that it keeps the accent colour in shade.
  light = mix(light, 1.08, 0.55 * outlineStrength);

  // No real finish is as dark as CAD's black.
  vec3 linearAlbedo = albedo * albedo * 0.993 + 0.007;
  // Only reflections show the form of a dark part, so it gets more of them.
  float reflectance = mix(0.036, 0.02, smoothstep(0.1, 0.5, value));
  float rim = grazing * grazing * grazing;
  vec3 linearColor = linearAlbedo * light
    + visibility * radiance * (reflectance + 0.1 * rim * grazing)
    + RIM_LIGHT_COLOR * rim * (0.03 + 0.12 * max(dot(normal.xy, vec2(0.8, 0.6)), 0.0));
  // Highlights roll off instead of clipping, so white parts keep their form.
  float peak = max(linearColor.r, max(linearColor.g, linearColor.b));
  float excess = max(peak - 0.75, 0.0);
  vec3 shaded = sqrt(linearColor * (1.0 - excess * excess / ((excess + 0.25) * peak)));
  return mix(shaded, OUTLINE_COLOR, 0.7 * outlineStrength * rim * rim * rim);
}
`;
