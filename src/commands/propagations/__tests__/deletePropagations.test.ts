import { seedPhoto, seedPlant } from '../../../../dev/seeding/seedRecords';
import { createPropagationFixture } from '../../../../test/createPropagationFixture';
import { findPlant } from '../../../database/plantRepository';
import { getPhotoPath } from '../../photoFiles';
import { deletePropagations } from '../deletePropagations';

describe('deletePropagations', () => {
  it('deletes the record and its photo files', async () => {
    const { context, propagationId, readHistory } = await createPropagationFixture();
    const { localUri } = await seedPhoto(context, { propagationId });
    const photoPath = getPhotoPath(context.fileStorage, localUri);

    await deletePropagations(context, [propagationId]);

    expect(await readHistory()).toBeNull();
    expect(await context.fileStorage.pathExists(photoPath)).toBe(false);
  });

  it('keeps the promoted plant', async () => {
    const { context, propagationId } = await createPropagationFixture({
      establishedDate: '2027-03-09',
    });
    const plant = await seedPlant(context, { originPropagationId: propagationId });

    await deletePropagations(context, [propagationId]);

    expect(await findPlant(context.database, plant.id)).toEqual({
      ...plant,
      originPropagationId: null,
    });
  });

  it('accepts a repeated request', async () => {
    const { context, propagationId } = await createPropagationFixture();
    await deletePropagations(context, [propagationId]);

    await expect(deletePropagations(context, [propagationId])).resolves.toBeUndefined();
  });
});
