{{ adminform.form.revision }}
