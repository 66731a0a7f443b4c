import {z} from 'zod';
import {elementRefSchema, studioSchema} from '../../shared/cadSchemas.js';
import {encodeStudioPath} from '../encodePath.js';
import {fetchMasses} from '../onshape/fetchMasses.js';
import {fetchStudioParts} from '../onshape/fetchStudioParts.js';
import {parseMasses} from '../onshape/parseMasses.js';
import {parseResponse} from '../onshape/parseResponse.js';

// Column names are localised. These ids of Onshape's properties are not.
const PART_NUMBER_ID = '57f3fb8efa3416c06701d60f';
const MATERIAL_ID = '57f3fb8efa3416c06701d615';
const MASS_ID = '57f3fb8efa3416c06701d626';

export const parametersSchema = studioSchema
  .omit({linkDocumentId: true})
  .extend({kind: elementRefSchema.shape.kind});

// A cell may hold any JSON value, and holds "N/A" where it does not apply.
const textCellSchema = z
  .string()
  .refine(text => text !== '' && text !== 'N/A')
  .catch(null);

const tableSchema = z.object({
  rows: z.array(
    z.object({
      headerIdToValue: z.record(z.string(), z.unknown()).nullish(),
      relatedOccurrences: z.array(z.string()).nullish(),
      itemSource: z
        .object({distinctConfigurations: z.array(z.unknown()).nullish()})
        .nullish(),
    }),
  ),
});

function readCell({headerIdToValue}, columnId) {
  const cell = headerIdToValue?.[columnId];
  return textCellSchema.parse(cell?.displayName ?? cell);
}

async function fetchAssemblyRows(onshape, element) {
  const body = await onshape.getJson(
    `/assemblies${encodeStudioPath(element)}/bom`,
    {
      configuration: element.configuration,
      bomColumnIds: [PART_NUMBER_ID, MATERIAL_ID, MASS_ID],
      indented: false,
      generateIfAbsent: true,
      // Every part of the model counts, whatever the table in Onshape omits.
      includeExcluded: true,
      ignoreSubassemblyBomBehavior: true,
    },
  );
  const {rows} = parseResponse(tableSchema, body);
  const masses = parseMasses(rows.map(row => readCell(row, MASS_ID)));
  return rows.map((row, index) => ({
    occurrenceIds: row.relatedOccurrences ?? [],
    partNumber: readCell(row, PART_NUMBER_ID),
    materialName: readCell(row, MATERIAL_ID),
    // One mass need not hold for each configuration that a row covers.
    massKilograms:
      row.itemSource?.distinctConfigurations?.length > 1 ? null : masses[index],
  }));
}

/** Onshape has no table for a Part Studio, so this takes two calls. */
async function fetchStudioRows(onshape, studio) {
  const [parts, masses] = await Promise.all([
    fetchStudioParts(onshape, studio),
    fetchMasses(onshape, `/partstudios${encodeStudioPath(studio)}`, {
      configuration: studio.configuration,
      massAsGroup: false,
    }),
  ]);
  return parts.map(({partId, partNumber, materialName}) => ({
    cadPartId: partId,
    partNumber,
    materialName,
    massKilograms: masses.get(partId) ?? null,
  }));
}

/**
 * Returns `rows` of `{partNumber, materialName, massKilograms}`, each null if
 * unknown. The mass is that of one part. An assembly's rows have `occurrenceIds`,
 * and a Part Studio's a `cadPartId`.
 */
export async function getBillOfMaterials({onshape, parameters}) {
  const fetchRows =
    parameters.kind === 'assembly' ? fetchAssemblyRows : fetchStudioRows;
  return {rows: await fetchRows(onshape, parameters)};
}
