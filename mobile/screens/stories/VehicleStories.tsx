const VehicleStories = (_props: { vehicleId: string }): null => null

export default VehicleStories
