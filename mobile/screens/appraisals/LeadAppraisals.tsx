const LeadAppraisals = (_props: { leadId: string }): null => null

export default LeadAppraisals
