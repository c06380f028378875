const LeadAppointments = (_props: { leadId: string }): null => null

export default LeadAppointments
