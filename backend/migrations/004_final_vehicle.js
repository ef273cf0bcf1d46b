/** A finished job keeps the vehicle that its driver had then, because the driver can replace it in their profile. */
export async function up(database) {
  await database.schema
    .alterTable('jobs')
    .addColumn('finalPlate', 'varchar(20)')
    .addColumn('finalVehicleModel', 'varchar(100)')
    .execute();
}
