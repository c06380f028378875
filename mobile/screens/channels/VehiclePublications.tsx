const VehiclePublications = (_props: { vehicleId: string }): null => null

export default VehiclePublications
