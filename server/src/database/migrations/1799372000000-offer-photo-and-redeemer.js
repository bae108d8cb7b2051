export class OfferPhotoAndRedeemer1799372000000 {
  async up(queryRunner) {
    await queryRunner.query(`
      ALTER TABLE service_sessions ADD item_photo_key uuid;
      UPDATE service_sessions SET item_photo_key = menu_items.photo_key
      FROM menu_items WHERE menu_items.id = menu_item_id AND status = 'active';

      -- NOT VALID skips reading the existing visits, which all have null here.
      ALTER TABLE visits ADD redeemed_by text,
        ADD CHECK (redeemed_by IN ('customer', 'shop')) NOT VALID;
    `);
  }

  async down(queryRunner) {
    await queryRunner.query(`
      ALTER TABLE visits DROP redeemed_by;
      ALTER TABLE service_sessions DROP item_photo_key;
    `);
  }
}
